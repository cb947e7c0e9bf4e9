import type { CSSProperties, PropsWithChildren, ReactNode } from 'react';

const FILL: CSSProperties = { position: 'absolute', inset: 0, display: 'flex' };

/**
 * Fills its parent with one field. At each keystroke a browser lays out every field in the same flow, and its autofill
 * reads every field in the same form, so this one gets a flow and a form of its own.
 */
export function FieldIsland({ children }: PropsWithChildren): ReactNode {
  return (
    <form style={FILL} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
