import {observable} from '../../core/observable';

export const fakeNetwork = () => {
  const online = observable(true);
  return {
    setOnline: online.set,
    isOnline: async () => online.get(),
    watch: (listener: (online: boolean) => void) => {
      listener(online.get());
      return online.subscribe(listener);
    },
  };
};
