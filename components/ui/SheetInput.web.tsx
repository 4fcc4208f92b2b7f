import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** The sheet library's own input throws on blur in a browser, which moves the page for the keyboard itself. */
export function SheetInput({ autoFocus, ...rest }: TextInputProps): ReactNode {
  const input = useRef<TextInput & HTMLElement>(null);

  // A plain focus would scroll the page to the input while its sheet is still sliding in.
  useEffect(() => {
    if (autoFocus) input.current?.focus({ preventScroll: true });
  }, [autoFocus]);

  return <TextInput ref={input} {...rest} />;
}
