import { createContext, use, type ReactNode } from 'react';

type Parts<Name extends string> = Partial<Record<Name, ReactNode>>;

/**
 * A component whose views are fixed and whose props fill the slots in them. When a list recycles a row, only
 * what is in the slots renders again.
 */
export function template<Name extends string>(
  draw: (slot: (name: Name) => ReactNode) => ReactNode,
): (parts: Parts<Name>) => ReactNode {
  const PartsContext = createContext<Parts<Name>>({});
  const Slot = ({ name }: { name: Name }): ReactNode => use(PartsContext)[name];
  const views = draw((name) => <Slot name={name} />);

  return function Template(parts) {
    return <PartsContext value={parts}>{views}</PartsContext>;
  };
}
