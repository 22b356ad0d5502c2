import type { LanguageTag } from '@/types/enums';

/** Of every alphabet, with the Indic vowel signs and the letters that stand for vowels in Arabic and Hebrew. */
export const VOWELS = [
  'aeiouyåäöæø',
  'аеиоуыэюяіїєъ',
  'αεηιουω',
  'اويے',
  'אוי',
  'ािीुूेैोौ',
  'ািীুূেৈোৌ',
  'ਾਿੀੁੂੇੈੋੌ',
  'ாிீுூெேைொோ',
  'ాిీుూెేైొో',
  'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅛㅜㅠㅡㅣ',
];

const DEVANAGARI = 'इ ई, उ ऊ, ि ी, ु ू, श ष स, न ण, ब व, रि ऋ, ं न् म्, ये ए, यी ई';

/**
 * Spellings that can stand for one sound, with a comma between the groups. They are model-written, and are
 * compared without accents.
 */
export const SOUND_ALIKES: Partial<Record<LanguageTag, string>> = {
  ar: 'ض ظ د, ذ ز ظ, س ص ث, ت ط ه, ق ك, ا ي ه, وا و',
  bg: 'а ъ, о у, е и, з с, д т, б п, в ф, г к, ж ш, щ шт',
  bn: 'ই ঈ, উ ঊ, ি ী, ু ূ, শ ষ স, ন ণ, জ য, র ড, ত ৎ, ং ঙ',
  ca: 'b v, s ss c z, g j tg tj, c qu k, ll y i, x ix ig tx, a e ha he, o u ho, ny n',
  cs: 'i y, s z, t d, p b, v f, h ch, e je, me mne',
  cy: 'i u y, f v ff ph, c k, dd th, ae au ai, ei eu, si sh',
  da: 'v hv, j hj, e æ, o å u, n nd, l ld, er re rer, k g c, t d dt, ej eg aj ig, s c z',
  de: 'f v ph pf w, i ie ih ieh, ei ai, eu au oi, e a ee eh, a ah aa, o oh oo, u uh, k ck c g ch, t d dt th, p b, z tz ts, s z, sch ch sh s, x chs ks, qu kw, ig ich, er a',
  el: 'ι η υ ει οι, ο ω, ε αι, αυ αφ αβ, ευ εφ εβ, γγ γκ, ξ κσ, ψ πσ, σ ζ',
  en: `k c ck ch cc q, s c z ss sc se ce ze, f ph gh ff, f v ve th, j g ge dg dge, sh ch ti ci si ss s,
    shun shon shen tion sion cian, ch tch t, x ks cks cs xc, kw qu cw, w wh, h wh, r wr, n kn gn, m mb mn,
    t ed d, t ght bt, l le el al ul il, er a ur ir or ar ure our re ear ere, ee ea e ie ei y ey i,
    ay ai a ei ey eigh, i igh y ie uy, o oa ow oe ough, oo u ew ue ou ough o ui, u you,
    or aw au al our oor ore ough augh, ow ou, oi oy, air are ere ear eir, ood ould ud, ite ight, o au,
    uf uff ough, dr jr, wun won one`,
  es: 'b v, s c z x, g j, c qu k, ll y i, a ha, e he, i hi, o ho, u hu, gue hue we bue, n ni, mb nb nv, x cs',
  fa: 'ز ذ ض ظ, س ص ث, ت ط, ق غ, ه ح, ا ع, خا خوا',
  fi: 'a ä, o ö, k g, t d, p b, np mp, ng nk, i j',
  fr: 'o au eau ot, e ai ei er ez et ais ait est es ent, an en am em, in ain ein un im, s ss c sc t z x, k c qu q, f ph, j g ge, oi wa oua, y ill il, a ha, o ho, e he',
  he: 'ט ת, כ ק ח, א ע ה, ס ש, ב ו',
  hi: DEVANAGARI,
  hr: 'ije je e, d dz dj, s z, t d, p b',
  hu: 'j ly, s sz, z zs, c cs ts, gy dj, ny nj, ty tj',
  id: 'f v p, k q kh, s z sy, i y, u w, au o, ai e, t d, p b',
  it: 'c ch k q cq, g gh, gli li, gn ni, sc sci s, z s, a ha, o ho, ce cie, ge gie',
  ko: 'ㅐ ㅔ, ㅒ ㅖ ㅔ, ㅗㅐ ㅗㅣ ㅜㅔ, ㄱ ㄲ ㅋ, ㄷ ㄸ ㅌ, ㅂ ㅃ ㅍ, ㅅ ㅆ, ㅈ ㅉ ㅊ, ㄴ ㄴㅎ',
  mr: DEVANAGARI,
  ms: 'f v p, k q kh, s z sy, i y, u w, t d, p b',
  nb: 'v hv, j hj gj g, kj k sj skj sk tj, e æ, o å u, n nd, l ld, t d dt, ei eg ai, s c z',
  nl: 'ei ij y, au ou auw ouw, d t dt, g ch, f v w, s z c, k c, p b, lijk luk, x ks',
  pa: 'ਿ ੀ, ੁ ੂ, ਨ ਣ, ੰ ਂ, ਬ ਵ ਭ, ਗ ਘ, ਦ ਧ, ਜ ਝ',
  pl: 'u o, z rz sz, h ch, a om on, e em en, w f, d t, b p, g k, s z, i j ii ji',
  pt: 's ss c z sc x, x ch, g j, c qu k, l u o, lh li, nh ni, ao am, m n, a ha, o ho',
  ro: 'a i, c ch k, g gh, x cs cz, e ie, ea ia, s z',
  ru: 'а о, е и я э, и ы, з с, д т, б п, в ф г, г к х, ж ш, щ сч ш, ч ш, тся ться ца, ь ъ, е о',
  sk: 'i y, s z, t d, p b, v f u, h ch, e a, o uo',
  so: 'c a, x h, q k kh, dh d r, ay ey',
  sv: 'sj sk skj stj sch ch, tj k kj, j g gj hj lj dj, e ä, o å, a å ä, o ö, k ck c, s c z, ng gn g, x ks cks gs, t d dt',
  sw: 'l r, dh z th, s th sh, gh g, h kh',
  ta: 'ல ள ழ, ர ற, ன ண ந, ி ீ, ு ூ, ெ ே, ொ ோ, ச ஸ ஷ',
  te: 'శ ష స, న ణ, ల ళ, ర ఱ, ి ీ, ు ూ, ె ే, ొ ో, ద ధ థ, బ భ',
  tr: 'g y, d t, b p, k g, s z, v w f, c j',
  uk: 'е и, и і ї, о а, з с, д т, б п, в у ф, г х, щ шч, ться ця',
  ur: 'ز ذ ض ظ, س ص ث, ت ط, ق ك, ه ح ھ, ا ع, ي ے, ن ں',
  vi: 'ch tr, s x, d gi r v, l n, c k q t, ng ngh n, g gh, i y',
};
