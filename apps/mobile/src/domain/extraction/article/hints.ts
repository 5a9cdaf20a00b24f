/** What an element's name, role, class and id say of it, as a sum of these flags. */
export type Hints = number;

export const CONTENT = 1 << 0;
/** The page says outright that this is the article's text. */
export const BODY = 1 << 1;
/** The summary between the headline and the text. */
export const LEAD = 1 << 2;
/** Footnotes, references and warnings, which belong to the text wherever they are set. */
export const NOTES = 1 << 3;
export const COMMENTS = 1 << 4;
/** Menus, footers, sidebars and dialogs. */
export const FURNITURE = 1 << 5;
/** Other articles, sharing, advertising and subscriptions. */
export const PROMOTION = 1 << 6;
/** Who wrote it and when. */
export const CREDIT = 1 << 7;
/** Tags, categories and the like. */
export const FILING = 1 << 8;
/** It goes with a picture, and pictures are not captured. */
export const CAPTION = 1 << 9;
export const CONTROL = 1 << 10;
/** Probably hidden by a style sheet. */
export const UNSEEN = 1 << 11;
/** A sidebar's box on most sites, but page builders wrap each paragraph in one. */
export const WIDGET = 1 << 12;
/** It has the shape of a link to another article with a summary, and is one of several. */
export const TEASER = 1 << 13;

/** It is about something other than this article. */
export const ELSEWHERE = COMMENTS | FURNITURE | PROMOTION | TEASER;
/** It is no part of the article's text. */
export const ASIDE = ELSEWHERE | CREDIT | FILING | CAPTION | CONTROL | UNSEEN | WIDGET;
