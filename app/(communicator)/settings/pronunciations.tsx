import { SubstitutionsScreen } from '@/components/words/Substitutions';

export default function PronunciationsRoute() {
  return <SubstitutionsScreen use="pronunciation" />;
}
