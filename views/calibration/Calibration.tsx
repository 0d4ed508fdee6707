import {Page} from '../../components/Page';

export const Calibration = () => <Page title="Calibration">{null}</Page>;
