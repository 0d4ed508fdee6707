export type CalculatorId =
  | 'depthOfField'
  | 'fieldOfView'
  | 'aspect'
  | 'exposure'
  | 'flicker'
  | 'falloff'
  | 'gels'
  | 'frameRate'
  | 'timelapse'
  | 'timecode'
  | 'dataRate';
