import type { ViewProps } from 'react-native';

import { EVERY_SCOPE, type Selector } from '@/services/access';

import { ParentContext, RevealContext, SelectorContext } from './context';
import { TouchGround } from './TouchArea';

interface Props extends ViewProps {
  selector: Selector;
  /** Whether what is lit is scrolled into view. */
  reveals?: boolean;
}

/** A View whose controls are worked by this selector. */
export function SelectorView({ selector, reveals = true, ...view }: Props) {
  return (
    <SelectorContext value={selector}>
      <RevealContext value={reveals}>
        <ParentContext value={null}>
          <TouchGround {...view} selector={selector} />
        </ParentContext>
      </RevealContext>
    </SelectorContext>
  );
}

/** Its groups are scanned after those of the topmost scope, whichever that is. */
export function InEveryScope({ children }: Pick<ViewProps, 'children'>) {
  return <ParentContext value={EVERY_SCOPE}>{children}</ParentContext>;
}
