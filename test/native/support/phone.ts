import { FIRST_DAY, FIRST_EVENING, seedMarket } from '@/test/seed';
import { eraseDisk } from '@/test/support/memoryStorage';
import { publishedSnapshot } from '@/test/support/publishedSnapshot';

export const published = publishedSnapshot({ lastDay: FIRST_DAY, version: 1, market: seedMarket() });

const UPRIGHT = { width: 390, height: 844 };

const { warn } = console;

let library;
let size;
let laidOut;

function snapshotSource(online) {
  const answer = (value) => (online ? Promise.resolve(value) : Promise.reject(new Error('No connection')));
  return {
    latestHeader: () => answer(published.header),
    document: (path) => answer(published.documents.get(path)),
  };
}

/** Nothing lays views out under Jest, so each one that asks is told the window's size. */
function layOut() {
  for (const view of library.screen.UNSAFE_root.findAll(
    (each) => typeof each.type === 'string' && !laidOut.has(each),
  )) {
    laidOut.add(view);
    view.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist() {} });
    view.props.onContentSizeChange?.(size.width, size.height);
  }
}

/** What a browser puts up with and a phone does not: words outside a `Text`, and a path with a non-number. */
function nativeFaults(node, inText = false) {
  if (typeof node === 'string') return inText ? [] : [node];
  const { type, props, children } = node;
  const paths = [props.d, props.jestAnimatedProps?.value?.d].filter((path) =>
    /NaN|Infinity|undefined/.test(path ?? ''),
  );
  return [...paths, ...(children ?? []).flatMap((child) => nativeFaults(child, type === 'Text'))];
}

function setWindow(next) {
  [size, laidOut] = [next, new WeakSet()];
  const window = { ...size, scale: 3, fontScale: 1 };
  require('react-native').Dimensions.set({ window, screen: window });
}

function quit() {
  library?.cleanup();
  jest.clearAllTimers();
}

export const phone = {
  get screen() {
    return library.screen;
  },
  /** Runs `action`, and lets a second pass on the app's clock for reads, layout and animations. */
  async act(action = () => undefined) {
    await library.act(async () => action());
    for (let quarter = 0; quarter < 4; quarter++) {
      await library.act(async () => layOut());
      await library.act(() => jest.advanceTimersByTimeAsync(250));
    }
    expect([library.screen.toJSON()].flat().flatMap((root) => nativeFaults(root))).toEqual([]);
  },
  fire: (element, event, ...data) => phone.act(() => library.fireEvent(element, event, ...data)),
  tap: (name, role = 'button') => phone.fire(phone.screen.getByRole(role, { name }), 'press'),
  async createGroup(field, name) {
    await phone.fire(phone.screen.getAllByLabelText(field).at(-1), 'changeText', name);
    await phone.tap('Create');
  },
  rotate: () => phone.act(() => setWindow({ width: size.height, height: size.width })),

  /** Starts the app from its files, as after a force-quit: only the disk is left from an earlier launch. */
  async launch({ url = '/', online = true } = {}) {
    quit();
    jest.resetModules();
    jest.doMock('@/integrations/firestore/snapshotSource', () => ({
      snapshotSource: snapshotSource(online),
    }));
    library = require('expo-router/testing-library');
    setWindow(UPRIGHT);
    library.renderRouter('./app', { initialUrl: url });
    jest.setSystemTime(Date.parse(FIRST_EVENING));
    await phone.act();
  },
  async firstLaunch(url) {
    await phone.launch({ url });
    await phone.tap('OK');
  },
};

beforeEach(() => {
  eraseDisk();
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
  // Under Jest no view has a native handle, which each sheet warns of.
  jest
    .spyOn(console, 'warn')
    .mockImplementation((...parts) => /scrollable node handle/.test(parts[0]) || warn(...parts));
});

afterEach(() => {
  quit();
  expect(console.error).not.toHaveBeenCalled();
});
