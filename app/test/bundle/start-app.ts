// Starts a phone's bundle in Node, and keeps the views that it draws so that they can be tapped.
import { setTimeout as sleep } from 'node:timers/promises';
import { runInNewContext } from 'node:vm';
import { inert, nativeGlobals } from './native-side';

const PATIENCE_MS = 60_000;

const flatten = (views) => views.flatMap((view) => [view, ...flatten(view.children)]);
const nameOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'] ?? props.text ?? '';
const boxOf = ({ type, props }) => [0, 0, 390, props.flex || /Scroll/.test(type) ? 800 : 44];
const changed = (view, props, children) => ({
  ...view,
  props: { ...view.props, ...props },
  children,
});

export function startApp(bundle) {
  let drawn = [];
  let sendEvent;
  const uiManager = inert({
    createNode: (_tag, type, _root, props, handle) => changed({ type, handle }, props, []),
    cloneNodeWithNewProps: (view, props) => changed(view, props, view.children),
    cloneNodeWithNewChildren: (view) => changed(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => changed(view, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views, view) => views.push(view),
    completeRoot(_root, views) {
      drawn = views;
      // iOS keeps a hidden sheet until it has slid away.
      for (const { props, handle } of flatten(views)) {
        if (props.visible === false) setTimeout(sendEvent, 0, handle, 'topDismiss', {});
      }
    },
    registerEventHandler: (handler) => (sendEvent = handler),
    measureLayout: (view, _parent, _onFail, onSuccess) => onSuccess(...boxOf(view)),
  });
  const dom = inert({ getBoundingClientRect: boxOf, measureLayout: uiManager.measureLayout });
  const globals = {
    ...nativeGlobals({ uiManager, dom }),
    // An error that a screen's boundary has caught must end the run too.
    RN$handleException(error) {
      console.error(error);
      process.exit(1);
    },
  };
  runInNewContext(bundle, globals, { filename: 'bundle' });
  globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  /** The views of the sheet or the screen that is on top. */
  function inSight() {
    const last = (type) => flatten(drawn).findLast((view) => type.test(view.type));
    const top = last(/ModalHost/) ?? last(/^RNSScreen$/);
    return top ? flatten([top]) : [];
  }

  async function see(name, fits = () => true) {
    const isNamed = (view) => name === nameOf(view) || name.test?.(nameOf(view));
    for (const until = Date.now() + PATIENCE_MS; Date.now() < until;) {
      await sleep(50);
      const view = inSight().findLast((it) => isNamed(it) && fits(it));
      if (view) return view;
    }
    throw new Error(`No ${name} among: ${inSight().map(nameOf).filter(Boolean).join(' | ')}`);
  }

  return {
    see,
    async tap(name) {
      const takesTaps = ({ props }) => props.accessible && !props.accessibilityState?.disabled;
      sendEvent((await see(name, takesTaps)).handle, 'topClick', {});
    },
    async type(name, text) {
      const field = await see(name, ({ type }) => /TextInput/.test(type));
      sendEvent(field.handle, 'topChange', { text, eventCount: 1 });
    },
  };
}
