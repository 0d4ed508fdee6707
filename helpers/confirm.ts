import {createContext, useContext} from 'react';

export interface Question {
  title: string;
  detail?: string;
  /** The label of the button that goes ahead. */
  action: string;
  onConfirm: () => void;
}

export const ConfirmContext = createContext<(question: Question) => void>(
  () => {},
);

/** Asks before something that cannot be undone. */
export const useConfirm = (): ((question: Question) => void) =>
  useContext(ConfirmContext);
