import {useLayoutEffect, useRef, useState} from 'react';

/** A function that never changes and calls the latest `callback`, so that gestures and memoised parts stay put. */
export const useLatest = <Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): ((...args: Args) => Result) => {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useState(
    () =>
      (...args: Args) =>
        latest.current(...args),
  )[0];
};
