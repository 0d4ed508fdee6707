import type {Take} from '../../typings/log';
import {text} from './messages';

export const takeName = ({scene, take}: Take): string =>
  text('take.name', {scene, take});

export const timecodeSpan = ({tcIn, tcOut}: Take): string =>
  tcOut ? `${tcIn} – ${tcOut}`.trim() : tcIn;

export const takeCount = (takes: Take[]): string =>
  text('count.takes', {
    count: takes.length,
    circled: takes.filter(({circled}) => circled).length,
  });
