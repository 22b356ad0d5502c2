import type { ReactElement, ReactNode, Ref } from 'react';
import type { TextProps, View, ViewProps } from 'react-native';

import type { Writer } from '@/services/talk';
import type { Direction } from '@/types/enums';

interface CaretLook {
  color: string;
  fontSize: number;
  lineHeight: number;
  width: number;
}

/** Where the letters of a drawn text lie, which each platform tells in its own way. */
export interface TextGeometry {
  /** For the view that holds the text and takes the touches. */
  area: ViewProps & { ref?: Ref<View> };
  text: TextProps;
  /** Goes into the text, at the caret. */
  mark(atEnd: boolean): ReactElement;
  /** Keeps a number's groups in order within right-to-left text. */
  leftToRight(number: ReactNode): ReactElement;
  /** The place in the text of the last touch, once. Null if there was no touch. */
  takeTouch(): number | null;
}

/** `reveal` is given the caret's line whenever that may have changed. */
export type UseGeometry = (
  writer: Writer,
  look: CaretLook,
  direction: Direction,
  reveal: (line: number) => void,
) => TextGeometry;
