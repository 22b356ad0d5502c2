import type { LanguageTag } from '@/types/enums';

import ar from './ar.pack';
import bg from './bg.pack';
import bn from './bn.pack';
import ca from './ca.pack';
import cs from './cs.pack';
import cy from './cy.pack';
import da from './da.pack';
import de from './de.pack';
import el from './el.pack';
import en from './en.pack';
import es from './es.pack';
import fa from './fa.pack';
import fi from './fi.pack';
import fr from './fr.pack';
import he from './he.pack';
import hi from './hi.pack';
import hr from './hr.pack';
import hu from './hu.pack';
import id from './id.pack';
import it from './it.pack';
import ja from './ja.pack';
import ko from './ko.pack';
import mr from './mr.pack';
import ms from './ms.pack';
import nb from './nb.pack';
import nl from './nl.pack';
import pa from './pa.pack';
import pl from './pl.pack';
import pt from './pt.pack';
import ro from './ro.pack';
import ru from './ru.pack';
import sk from './sk.pack';
import so from './so.pack';
import sv from './sv.pack';
import sw from './sw.pack';
import ta from './ta.pack';
import te from './te.pack';
import th from './th.pack';
import tr from './tr.pack';
import uk from './uk.pack';
import ur from './ur.pack';
import vi from './vi.pack';
import zh from './zh.pack';

/** Each is fetched or read only when its language is chosen. */
// prettier-ignore
export const PACK_FILES: Record<LanguageTag, number> = {
  ar, bg, bn, ca, cs, cy, da, de, el, en, es, fa, fi, fr, he, hi, hr, hu, id, it, ja, ko,
  mr, ms, nb, nl, pa, pl, pt, ro, ru, sk, so, sv, sw, ta, te, th, tr, uk, ur, vi, zh,
};
