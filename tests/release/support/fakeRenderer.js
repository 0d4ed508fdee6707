const SCREEN = {x: 0, y: 0, width: 390, height: 844};

/** Fabric's native half: keeps each root's tree of views, and lays every view out full screen. */
const fakeRenderer = () => {
  const roots = new Map();
  const laidOut = new Set();
  let dispatch;
  const clone = (node, props, children) => ({
    ...node,
    props: {...node.props, ...props},
    children,
  });
  const flatten = node => [node, ...node.children.flatMap(flatten)];
  const viewsOf = rootTag => (roots.get(rootTag) ?? []).flatMap(flatten);

  const manager = {
    createNode: (tag, name, _root, props, handle) => ({
      tag,
      name,
      props: {...props},
      handle,
      children: [],
    }),
    cloneNode: node => clone(node, {}, [...node.children]),
    cloneNodeWithNewProps: (node, props) =>
      clone(node, props, [...node.children]),
    cloneNodeWithNewChildren: node => clone(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (node, child) => node.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (rootTag, children) => roots.set(rootTag, children),
    registerEventHandler: handler => (dispatch = handler),
    findShadowNodeByTag_DEPRECATED: tag =>
      [...roots.keys()].flatMap(viewsOf).find(view => view.tag === tag),
    measure: () => {},
    measureInWindow: () => {},
    measureLayout: () => {},
    dispatchCommand: () => {},
    setNativeProps: () => {},
    unstable_getCurrentEventPriority: () => 0,
  };

  const layOut = rootTag =>
    viewsOf(rootTag)
      .filter(({tag}) => !laidOut.has(tag))
      .forEach(({tag, name, props, handle}) => {
        laidOut.add(tag);
        if (name === 'RNCSafeAreaProvider') {
          const insets = {top: 47, right: 0, bottom: 34, left: 0};
          dispatch(handle, 'topInsetsChange', {insets, frame: SCREEN});
        } else if (props.onLayout) {
          dispatch(handle, 'topLayout', {layout: SCREEN});
        }
      });

  return {manager, viewsOf, layOut};
};

module.exports = {SCREEN, fakeRenderer};
