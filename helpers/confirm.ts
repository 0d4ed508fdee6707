import {createContext, useContext} from 'react';

export interface Question {
  title: string;
  detail?: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** Draws that button as an ordinary one, where nothing is lost. */
  harmless?: boolean;
  onConfirm: () => void;
}

export const ConfirmContext = createContext<(question: Question) => void>(
  () => {},
);

/** Asks before something that cannot be undone. */
export const useConfirm = (): ((question: Question) => void) =>
  useContext(ConfirmContext);
