import type { z } from 'zod';
import type { Locale, Localized } from '../locale.ts';

const FIELD_ERRORS = {
  required: { en: 'Fill this in.', pt: 'Preencha este campo.' },
  invalid: { en: 'This value is not valid.', pt: 'Este valor não é válido.' },
  too_long: { en: 'This is too long.', pt: 'O texto está longo demais.' },
  too_large: { en: 'This number is too large.', pt: 'Este número é grande demais.' },
  too_small: { en: 'This number is too small.', pt: 'Este número é pequeno demais.' },
  bad_characters: {
    en: 'Remove line breaks and hidden characters.',
    pt: 'Remova quebras de linha e caracteres ocultos.',
  },
  unknown_choice: { en: 'Choose one of the options.', pt: 'Escolha uma das opções.' },
  not_a_number: { en: 'Type a number, such as 45.50.', pt: 'Digite um número, como 45,50.' },
  not_a_decimal_string: {
    en: 'Send a decimal string with a point, such as "45.50".',
    pt: 'Envie um texto decimal com ponto, como "45.50".',
  },
  too_many_decimals: { en: 'This has too many decimal places.', pt: 'Há casas decimais demais.' },
  not_positive: { en: 'This must be more than zero.', pt: 'O valor precisa ser maior que zero.' },
  not_a_date: { en: 'Choose a valid date and time.', pt: 'Escolha uma data e hora válidas.' },
  in_the_past: { en: 'Choose a time that has not passed yet.', pt: 'Escolha um horário que ainda não passou.' },
  beyond_a_month: { en: 'Choose a time within 30 days.', pt: 'Escolha um horário nos próximos 30 dias.' },
  ends_before_start: { en: 'The end must come after the start.', pt: 'O fim precisa ser depois do início.' },
  ends_after_pickup: {
    en: 'The auction must end before the pickup window does.',
    pt: 'O leilão precisa terminar antes do fim do período de retirada.',
  },
  whole_packs: {
    en: 'Boxes and sacks are sold in whole numbers.',
    pt: 'Caixas e sacos são vendidos em números inteiros.',
  },
  above_quantity: { en: 'This is more than the whole lot.', pt: 'Isso é mais do que o lote inteiro.' },
  below_bid: { en: 'The maximum cannot be below the bid.', pt: 'O máximo não pode ser menor que o lance.' },
  total_too_large: {
    en: 'The total would pass the limit of 50 million. Check the price and quantity.',
    pt: 'O total passaria do limite de 50 milhões. Confira o preço e a quantidade.',
  },
  total_too_small: { en: 'The total would be less than one cent.', pt: 'O total seria menor que um centavo.' },
  too_few_photos: {
    en: 'Add at least 4 photos, one of each side.',
    pt: 'Adicione pelo menos 4 fotos, uma de cada lado.',
  },
  too_many_photos: { en: 'Use at most 12 photos.', pt: 'Use no máximo 12 fotos.' },
  repeated_photo: { en: 'The same photo was added twice.', pt: 'A mesma foto foi adicionada duas vezes.' },
  unknown_photo: { en: 'A photo did not arrive. Add it again.', pt: 'Uma foto não chegou. Adicione-a de novo.' },
  photo_required: { en: 'Add a photo of your ID.', pt: 'Adicione uma foto do seu documento.' },
  not_a_contact: {
    en: 'Type an e-mail address, or a mobile number with its area code.',
    pt: 'Digite um e-mail ou um celular com DDD.',
  },
  landline: {
    en: 'A landline cannot receive the code. Use a mobile number or e-mail.',
    pt: 'Telefone fixo não recebe o código. Use um celular ou e-mail.',
  },
  not_a_code: { en: 'The code has 6 digits.', pt: 'O código tem 6 dígitos.' },
  not_a_tax_id: {
    en: 'This CPF or CNPJ is not valid. Check its digits.',
    pt: 'CPF ou CNPJ inválido. Confira os dígitos.',
  },
  not_a_branch: { en: 'Type the branch number, such as 1234.', pt: 'Digite o número da agência, como 1234.' },
  not_an_account: {
    en: 'Type the account with its check digit, such as 12345-6.',
    pt: 'Digite a conta com o dígito, como 12345-6.',
  },
  not_a_card: { en: 'Check the card number.', pt: 'Confira o número do cartão.' },
  not_an_expiry: { en: 'Type the month and year, such as 08/30.', pt: 'Digite o mês e o ano, como 08/30.' },
  not_a_security_code: { en: 'The code has 3 or 4 digits.', pt: 'O código tem 3 ou 4 dígitos.' },
} as const satisfies Record<string, Localized>;

export type FieldError = keyof typeof FIELD_ERRORS;

/** Errors by the field's path, such as `bankAccount.branch`. */
export type FieldErrors = Record<string, FieldError>;

export function describeFieldError(error: FieldError, locale: Locale): string {
  return FIELD_ERRORS[error][locale];
}

/** Checks outside data against a schema, and keeps the first error of each field. */
export function check<S extends z.ZodType>(
  schema: S,
  input: unknown,
): { ok: true; value: z.output<S> } | { ok: false; fields: FieldErrors } {
  const result = schema.safeParse(input, { error: generalError });
  if (result.success) return { ok: true, value: result.data };

  const fields: FieldErrors = {};
  for (const { path, message } of result.error.issues) {
    fields[path.join('.')] ??= message in FIELD_ERRORS ? (message as FieldError) : 'invalid';
  }
  return { ok: false, fields };
}

/** The code for a failed check that names none of its own. */
function generalError(issue: z.core.$ZodRawIssue): FieldError {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_big') return issue.origin === 'number' ? 'too_large' : 'too_long';
  if (issue.code === 'too_small') return issue.origin === 'number' ? 'too_small' : 'required';
  if (issue.code === 'invalid_value' || issue.code === 'invalid_union') return 'unknown_choice';
  return 'invalid';
}
