export interface PlaceSearch {}
