import { SubstitutionsScreen } from '@/components/words/Substitutions';

export default function AbbreviationsRoute() {
  return <SubstitutionsScreen use="abbreviation" />;
}
