import type {ScreenName, ScreenRole, TabName} from '../../../typings/screens';

export interface Route {
  screenId: string;
  name: ScreenName;
  role: ScreenRole;
  params: object;
  hidesTabs?: boolean;
}

export interface Routes {
  /** A stack per visited tab, or one stack for a root without tabs. */
  stacks: Route[][];
  /** Null for a root without tabs. */
  tab: TabName | null;
  modals: Route[][];
}

export const NO_ROUTES: Routes = {stacks: [], tab: null, modals: []};

export const topRoute = ({stacks, tab, modals}: Routes): Route | undefined =>
  (modals.at(-1) ?? stacks.find(([first]) => !tab || first.name === tab))?.at(
    -1,
  );

/** Changes the stack that holds a screen. */
export const editStack = (
  routes: Routes,
  screenId: string,
  edit: (stack: Route[]) => Route[],
): Routes => {
  const apply = (stack: Route[]) =>
    stack.some(route => route.screenId === screenId) ? edit(stack) : stack;
  return {
    ...routes,
    stacks: routes.stacks.map(apply),
    modals: routes.modals.map(apply),
  };
};
