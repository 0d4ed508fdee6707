import {startApp} from './app/startApp';
import {createPhoneDevice} from './device/phone/phoneDevice';

startApp(createPhoneDevice());
