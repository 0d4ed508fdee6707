import type {RefCallback} from 'react';

const SIDES = {width: 'clientWidth', height: 'clientHeight'} as const;

/**
 * A ref that makes the app take the phone's frame for its window. react-native-web
 * measures the window by the visual viewport, and has no setting for another size.
 */
export const actAsWindow: RefCallback<HTMLElement> = (frame: HTMLElement) => {
  const viewport = window.visualViewport as VisualViewport;
  const announce = () => viewport.dispatchEvent(new Event('resize'));
  for (const [side, measure] of Object.entries(SIDES)) {
    Object.defineProperty(viewport, side, {
      configurable: true,
      get: () => frame[measure],
    });
  }
  const observer = new ResizeObserver(announce);
  observer.observe(frame);
  return () => {
    observer.disconnect();
    Object.keys(SIDES).forEach(side => Reflect.deleteProperty(viewport, side));
    announce();
  };
};
