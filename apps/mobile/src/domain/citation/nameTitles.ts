import { wordSet } from './text';

/** Without its period a title counts only as it is usually written, since "MS" may be initials. */
const HONORIFIC =
  /^(?:Dr|Prof|Professor|Doctor|Mr|Mrs|Ms|Mx|Miss|Rev|Sir|Dame|Rabbi|Senator) (?=\S)/;
const SHORTENED_HONORIFIC =
  /^(?:dra?|dott|prof|univ|assoc|asst|mrs?|ms|mx|rev|fr|hon|sen|rep|gov|capt|dipl(?:\.-\w+)?|ing|mag|med|rer|nat|phil)\.[ -]?(?=\S)/i;

const DEGREES = wordSet(`PhD PHD Phd phd DPhil PsyD PharmD EdD DrPH ScD MD JD DO BS BSc MS MSc BA MA
  MPhil MEd MEng MFA MPH MBA MBBS MSW MSN BSN DNP LLB LLM DDS DVM DPT RD RDN RN CPA CFA CFP LCSW FRCP
  FACS FACP FAAP FRS MBE OBE CBE QC KC MP MEP MdB Esq`);

/** "Prof. Dr. Jane Doe" becomes "Jane Doe". */
export function withoutHonorifics(name: string): string {
  const rest = name.replace(HONORIFIC, '').replace(SHORTENED_HONORIFIC, '');
  return rest === name ? name : withoutHonorifics(rest);
}

export function isDegree(word: string): boolean {
  return DEGREES.has(word.replace(/\. ?/g, ''));
}

/** What follows a whole name and a comma. There, any few capitals are a degree or an agency. */
export function areCredentials(text: string, name: string): boolean {
  const isAbbreviation = /^[A-Z]{2,5}(?:-[A-Z]{1,2})?$/.test(text) && name !== name.toUpperCase();
  return isAbbreviation || isDegree(text) || text.split(' ').every(isDegree);
}
