import { useSpoken } from './select';
import { Text, type TextProps } from './Text';

/** Text that someone who cannot see it needs too, so auditory preview says it. */
export function Remark(props: TextProps & { children: string }) {
  useSpoken(props.children, props.lang);
  return <Text {...props} />;
}
