import {readKit} from '../../core/input/readKit';
import {ASPECT_RATIO, FOCAL_LENGTH, SQUEEZE} from '../../core/input/rules';
import {LIMITS} from '../../core/limits';
import {chooseFocal} from '../../core/optics/lenses';
import {snapRatio, STANDARD_RATIOS} from '../../core/viewfinder/frameLines';
import {explainKit} from '../../helpers/typing';
import type {ToolkitStore} from '../../store/createStore';
import {finderChanged, type FinderState} from '../../store/finder';
import {lensChosen, startRig} from '../../store/rigs';
import {preferencesChanged} from '../../store/settings';
import type {LensSpec} from '../../typings/rig';
import {previewText} from '../messages';
import {BadLink, numberIn, type LinkParameters} from './parameters';
import {readFormat} from './readFormat';

export type ApplySetup = (store: ToolkitStore) => void;

const NEED_A_FORMAT = [
  'squeeze',
  'lenses',
  'focal',
  'ratios',
  'extraction',
  'compare',
];

const readLenses = (link: LinkParameters): LensSpec[] | undefined => {
  const kit = readKit(link.text('lenses') ?? '');
  if (kit.problem) {
    throw new BadLink('lenses', explainKit(kit));
  }
  if (kit.lenses.length > LIMITS.lensesPerRig) {
    throw new BadLink(
      'lenses',
      previewText('link.tooManyLenses', {max: LIMITS.lensesPerRig}),
    );
  }
  return kit.lenses.length ? kit.lenses : undefined;
};

const readFinder = (link: LinkParameters): Partial<FinderState> => {
  const typed = (link.text('ratios') ?? '').split(',').filter(Boolean);
  const ratios = [
    ...new Set(
      typed.map(text => snapRatio(numberIn('ratios', text, ASPECT_RATIO))),
    ),
  ];
  return {
    ratios,
    custom: ratios.find(ratio => !STANDARD_RATIOS.includes(ratio)) ?? null,
    extractionPct: link.choice('extraction', [100, 95, 90, 80] as const) ?? 100,
    compare: link.flag('compare'),
  };
};

/** Reads the whole set-up before any of it is applied. Undefined for a link with no camera or gate. */
export const readSetup = (link: LinkParameters): ApplySetup | undefined => {
  const linked = readFormat(link);
  const squeeze = link.number('squeeze', SQUEEZE);
  const lenses = readLenses(link);
  const focalMm = link.number('focal', FOCAL_LENGTH);
  const finder = readFinder(link);
  if (!linked) {
    const stray = NEED_A_FORMAT.find(link.text);
    if (stray) {
      throw new BadLink(stray, previewText('link.needsFormat'));
    }
    return undefined;
  }
  return ({dispatch, getState}) => {
    dispatch(preferencesChanged({onboarded: true}));
    dispatch(startRig(linked.format, squeeze ?? linked.squeeze, lenses));
    dispatch(finderChanged(finder));
    if (focalMm) {
      dispatch(
        lensChosen(chooseFocal(getState().rigs.items[0].lenses, focalMm)),
      );
    }
  };
};
