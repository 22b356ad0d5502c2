import { Prose, type ProseProps } from './Prose';
import { useSpoken } from './select';

/** Text that someone who cannot see it needs too, so auditory preview says it. */
export function Remark(props: ProseProps) {
  useSpoken(props.children, props.lang);
  return <Prose {...props} />;
}
