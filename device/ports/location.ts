export interface LocationPort {}
