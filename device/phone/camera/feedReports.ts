import isEqual from 'react-fast-compare';
import type {FeedState} from '../../../typings/viewfinder';

interface FeedReports {
  /** Reports a state when it arrives, unless something newer has happened by then. */
  expect(arriving: Promise<FeedState>): Promise<void>;
  blank(): void;
}

export const createFeedReports = (
  onChange: (feed: FeedState | null, last: FeedState | null) => void,
): FeedReports => {
  let shown: FeedState | null = null;
  let awaited: Promise<FeedState> | null = null;
  const report = (feed: FeedState | null) => {
    const last = shown;
    shown = feed;
    if (!isEqual(feed, last)) {
      onChange(feed, last);
    }
  };
  return {
    expect: async arriving => {
      awaited = arriving;
      const feed = await arriving;
      if (awaited === arriving) {
        report(feed);
      }
    },
    blank: () => {
      awaited = null;
      report(null);
    },
  };
};
