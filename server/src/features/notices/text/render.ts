import type { Locale } from '../../../db/tables/accounts.ts';
import type { NoticeParams } from '../notice-params.ts';
import { renderEnglishText } from './english.ts';
import type { NoticeText } from './format.ts';
import { renderTurkishText } from './turkish.ts';

const RENDERER_BY_LOCALE = { tr: renderTurkishText, en: renderEnglishText };

export function renderNoticeText(
  params: NoticeParams,
  locale: Locale,
): NoticeText {
  return params.event === 'broadcast'
    ? { title: params.title, body: params.body }
    : RENDERER_BY_LOCALE[locale](params);
}
