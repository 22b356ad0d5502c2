/** espeak-ng reads characters one by one, and so picks the wrong reading in words such as 银行. */
export async function toPinyin(text: string) {
  const { pinyin } = await import('pinyin-pro');
  // It skips full-width digits.
  const narrow = text.replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
  return (
    pinyin(narrow, { type: 'all', toneType: 'num', nonZh: 'consecutive', v: true })
      // The neutral tone is 5 to espeak-ng.
      .map((part) => (part.isZh ? part.pinyin.replace('0', '5') : part.origin))
      .join(' ')
  );
}
