import { createContext, memo, use, type ReactNode } from 'react';

type Parts<Name extends string> = Partial<Record<Name, ReactNode>>;

/**
 * A component whose views depend on its `look` alone, and whose other props fill the slots in them. When a list
 * recycles a row and its look stays, only what is in the slots renders again.
 */
export function template<Name extends string, Look extends object = object>(
  Views: (props: Look & { slot: (name: Name) => ReactNode }) => ReactNode,
): (props: Parts<Name> & { look?: Look }) => ReactNode {
  const PartsContext = createContext<Parts<Name>>({});
  const Slot = ({ name }: { name: Name }): ReactNode => use(PartsContext)[name];
  const slot = (name: Name): ReactNode => <Slot name={name} />;
  const KeptViews = memo(Views) as typeof Views;

  return function Template(props) {
    return (
      <PartsContext value={props}>
        <KeptViews {...props.look!} slot={slot} />
      </PartsContext>
    );
  };
}
