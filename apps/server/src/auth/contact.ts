import { domainToASCII } from 'node:url';
import { type Refusal, refuseField } from '@horti/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

/** One spelling for each e-mail address or mobile number, so that every way of writing it reaches one account. */
export function normaliseContact(typed: string): string | Refusal {
  // Pasting from a phone's address book brings invisible direction marks along.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return text.includes('@') ? normaliseEmail(text) : normalisePhone(text);
}

function normaliseEmail(text: string): string | Refusal {
  const at = text.lastIndexOf('@');
  const address = `${text.slice(0, at).toLowerCase()}@${domainToASCII(text.slice(at + 1))}`;
  return z.regexes.html5Email.test(address) && /@.+\../.test(address)
    ? address
    : refuseField('contact', 'not_a_contact');
}

function normalisePhone(text: string): string | Refusal {
  const phone = parsePhoneNumberFromString(text, 'BR');
  if (!phone?.isValid()) return refuseField('contact', 'not_a_contact');
  return phone.getType() === 'FIXED_LINE' ? refuseField('contact', 'landline') : phone.number;
}
