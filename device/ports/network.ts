export interface NetworkPort {}
