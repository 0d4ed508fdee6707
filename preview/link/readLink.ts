import type {NumberRule} from '../../core/input/rules';
import {simulator, type Simulation} from '../../device/browser/simulator';
import {parametersOf} from './parameters';
import {readSetup, type ApplySetup} from './readSetup';

export interface Link {
  setup?: ApplySetup;
  pro: boolean;
  simulation: Partial<Simulation>;
}

const FEED_ANGLE: NumberRule = {
  kind: 'plain',
  min: 5,
  max: 160,
  unit: ['°', 'deg'],
};
const MISREPORT: NumberRule = {kind: 'plain', min: -50, max: 50, unit: ['%']};

/** Reads a page's query string, or throws `BadLink`. It changes nothing. */
export const readLink = (query: string): Link => {
  const link = parametersOf(query);
  const usual = simulator.get();
  return {
    setup: readSetup(link),
    pro: link.flag('pro'),
    simulation: {
      feed: link.choice('feed', ['stage', 'webcam'] as const) ?? usual.feed,
      phone: link.choice('phone', ['single', 'triple'] as const) ?? usual.phone,
      motion:
        link.choice('motion', ['steady', 'handheld', 'none'] as const) ??
        usual.motion,
      feedAngle: link.number('feedAngle', FEED_ANGLE) ?? usual.feedAngle,
      misreportPct: link.number('misreport', MISREPORT) ?? usual.misreportPct,
    },
  };
};
