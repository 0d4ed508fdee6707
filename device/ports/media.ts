export interface MediaPort {}
