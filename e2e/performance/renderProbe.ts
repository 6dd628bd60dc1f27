/** The fields of React's internal fiber that the probe reads. */
interface Fiber {
  alternate: Fiber | null;
  child: Fiber | null;
  flags: number;
  memoizedProps: { items?: unknown[] } | null;
  sibling: Fiber | null;
  type: unknown;
}

interface RenderProbe {
  /** For each commit, the names of the function components that rendered. */
  commits: string[][];
  /** The props of every mounted function component called `name`. */
  findProps: (name: string) => Fiber['memoizedProps'][];
  isRecording: boolean;
}

declare global {
  var renderProbe: RenderProbe;
}

/** Runs in the page before React loads, which then reports each commit to the DevTools hook. */
export function installRenderProbe(): void {
  const PERFORMED_WORK_FLAG = 1;
  let rootFiber: Fiber | null = null;

  // The bundler appends `$1` to a name that two modules share.
  const getName = ({ type }: Fiber) =>
    typeof type === 'function' ? type.name.replace(/\$\d+$/, '') : null;

  function listFibers(
    first: Fiber | null,
    visitsChildren: (fiber: Fiber) => boolean,
    fibers: Fiber[] = [],
  ): Fiber[] {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      fibers.push(fiber);
      if (visitsChildren(fiber)) {
        listFibers(fiber.child, visitsChildren, fibers);
      }
    }
    return fibers;
  }

  function recordCommit(_rendererId: number, root: { current: Fiber }): void {
    rootFiber = root.current;
    if (renderProbe.isRecording) {
      // React shares the children of a subtree that it skipped, whose flags are stale.
      const names = listFibers(
        rootFiber,
        (fiber) => fiber.child !== fiber.alternate?.child,
      )
        .filter(({ flags }) => (flags & PERFORMED_WORK_FLAG) !== 0)
        .flatMap((fiber) => getName(fiber) ?? []);
      renderProbe.commits.push(names);
    }
  }

  globalThis.renderProbe = {
    commits: [],
    findProps: (name) =>
      listFibers(rootFiber, () => true)
        .filter((fiber) => getName(fiber) === name)
        .map((fiber) => fiber.memoizedProps),
    isRecording: false,
  };
  Object.assign(globalThis, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      inject: () => 1,
      onCommitFiberRoot: recordCommit,
      supportsFiber: true,
    },
  });
}
