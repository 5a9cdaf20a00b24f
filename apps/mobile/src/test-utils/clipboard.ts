import { DomUtils, parseDocument } from 'htmlparser2';

/** expo-clipboard, as on iOS. */
export const StringFormat = { HTML: 'html', PLAIN_TEXT: 'plainText' };

/** What another app would be given on a paste. */
export const pasteboard = { text: '', italics: [] };

export const getStringAsync = jest.fn(async () => pasteboard.text);

export const setStringAsync = jest.fn(async (content, { inputFormat } = {}) => {
  if (inputFormat !== StringFormat.HTML) {
    Object.assign(pasteboard, { text: content, italics: [] });
    return true;
  }
  // iOS is handed the HTML as UTF-8 with no encoding named, and reads each byte as a character.
  const document = parseDocument(Buffer.from(content).toString('latin1'));
  pasteboard.text = DomUtils.textContent(document);
  pasteboard.italics = DomUtils.getElementsByTagName('i', document).map(DomUtils.textContent);
  return true;
});
