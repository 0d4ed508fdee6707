import type {Footage} from '../../typings/capture';
import type {Size} from '../../typings/geometry';
import type {FeedState, FinderView} from '../../typings/viewfinder';
import {scaleSize} from '../optics/framing';

/** A file's long side spans the feed's, though its short side need not. */
export const footageOf = (
  {width, height}: Size,
  {lens, zoom}: FeedState,
): Footage => ({
  width,
  height,
  tangent: lens.tangent / zoom,
  trust: lens.trust,
});

/** What the footage takes in at a distance of 1. */
export const footageField = (footage: Footage): Size =>
  scaleSize(
    footage,
    (2 * footage.tangent) / Math.max(footage.width, footage.height),
  );

/** Footage as the viewfinder's geometry takes it: a phone with one lens that cannot zoom. */
export const asPhone = ({
  width,
  height,
  tangent,
  trust,
}: Footage): Pick<FinderView, 'phoneLenses' | 'upright'> => ({
  phoneLenses: [
    {
      id: 'footage',
      name: '',
      tangent,
      aspect: Math.max(width / height, height / width),
      maxZoom: 1,
      trust,
    },
  ],
  upright: height > width,
});
