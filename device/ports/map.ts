export interface MapPort {}
