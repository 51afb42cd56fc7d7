import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('auth', {
  promise: { en: 'Fresh produce, graded from photos.', pt: 'Hortifrúti classificado por foto.' },
  promiseBody: {
    en: 'Sell at a fixed price or by auction. The money waits in escrow until delivery.',
    pt: 'Venda a preço fixo ou em leilão. O dinheiro fica protegido até a entrega.',
  },
  title: { en: 'Sign in or sign up', pt: 'Entre ou crie sua conta' },
  contact: { en: 'E-mail or mobile number', pt: 'E-mail ou celular' },
  contactHint: { en: 'We send you a code. There is no password.', pt: 'Enviamos um código. Não tem senha.' },
  sendCode: { en: 'Send code', pt: 'Receber código' },
  codeTitle: { en: 'Type your code', pt: 'Digite o código' },
  code: { en: '6-digit code', pt: 'Código de 6 dígitos' },
  codeHint: { en: 'Sent to {{contact}}.', pt: 'Enviado para {{contact}}.' },
  codeInLog: {
    en: "A trial sends no messages. The code is in the server's log.",
    pt: 'No modo de teste nada é enviado. O código aparece no log do servidor.',
  },
  signIn: { en: 'Sign in', pt: 'Entrar' },
  resend: { en: 'Send a new code', pt: 'Enviar outro código' },
  resent: { en: 'A new code is on its way.', pt: 'Um novo código está a caminho.' },
  changeContact: { en: 'Change contact', pt: 'Trocar contato' },
  unavailable: { en: 'Sign-in unavailable, retry', pt: 'Login indisponível, tente de novo' },
  signOut: { en: 'Sign out', pt: 'Sair' },
  signOutEverywhere: { en: 'Sign out on all devices', pt: 'Sair de todos os aparelhos' },
});
