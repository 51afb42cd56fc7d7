import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('trial', {
  mark: { en: 'Trial: no real money', pt: 'Teste: sem dinheiro real' },
  moveClock: { en: 'Move the clock', pt: 'Avançar o relógio' },
  clockBody: {
    en: 'Jump ahead to see an auction close or an escrow release. The clock moves for everyone and never goes back.',
    pt: 'Adiante o tempo para ver um leilão fechar ou um pagamento ser liberado. O relógio muda para todos e não volta.',
  },
  exchangeTime: { en: 'Time on the exchange', pt: 'Horário da bolsa' },
  minutes_one: { en: '+{{count}} minute', pt: '+{{count}} minuto' },
  minutes_other: { en: '+{{count}} minutes', pt: '+{{count}} minutos' },
  hours_one: { en: '+{{count}} hour', pt: '+{{count}} hora' },
  hours_other: { en: '+{{count}} hours', pt: '+{{count}} horas' },
  sampleAccounts: { en: 'Or try a sample account', pt: 'Ou experimente uma conta de exemplo' },
  buyer: { en: 'Buyer', pt: 'Comprador' },
  seller: { en: 'Seller', pt: 'Vendedor' },
  operator: { en: 'Operator', pt: 'Operador' },
  samplePhotos: { en: 'Use sample photos', pt: 'Usar fotos de exemplo' },
  chooseCommodityFirst: { en: 'Choose the product first.', pt: 'Escolha o produto primeiro.' },
  simulateBank: { en: 'Simulate the bank: pay this Pix', pt: 'Simular o banco: pagar este Pix' },
  testCards: { en: 'Test cards', pt: 'Cartões de teste' },
  testHolder: { en: 'Sample Buyer', pt: 'Comprador de Exemplo' },
  approved: { en: 'Approved', pt: 'Aprovado' },
  declined: { en: 'Declined', pt: 'Recusado' },
  insufficient_funds: { en: 'No funds', pt: 'Sem limite' },
  slow: { en: 'Times out', pt: 'Demorado' },
});
