export interface Person {
  name: string;
  phone: string;
  hasAccount: boolean;
}

function createAccountHolder(name: string, phone: string): Person {
  return { name, phone, hasAccount: true };
}

export const PERSON_BY_ROLE = {
  customer: createAccountHolder('Ali Demir', '+905320000001'),
  barberOwner: createAccountHolder('Kemal Aydın', '+905320000002'),
  pitchOwner: createAccountHolder('Serkan Yıldız', '+905320000003'),
  agendaMember: createAccountHolder('Emre Çelik', '+905320000004'),
};

export const INVITED_PHONE = '+905320000005';

// The two lengths are coprime, so the first 29 × 23 names are all different.
const FIRST_NAMES = `
  Burak Can Mert Efe Ozan Deniz Kaan Selim Arda İsmail Murat Onur Cem Barış Tolga
  Uğur Volkan Eren Gökhan Sinan Berk Furkan Oğuz Çağrı Tarık Umut Levent Kerem Doruk
`
  .trim()
  .split(/\s+/);
const LAST_NAMES = `
  Işık Öz Ak Kaya Er Gül Tan Koç Yılmaz Şahin Arslan Doğan
  Kılıç Aslan Çetin Kurt Özkan Şimşek Polat Korkmaz Erdem Güneş Bulut
`
  .trim()
  .split(/\s+/);

/** The other owners and customers. Two in three have an account; the rest book by phone. */
export const RESIDENTS: Person[] = Array.from({ length: 480 }, (_, index) => ({
  name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
  phone: `+90555000${String((index * 7919 + 1234) % 10_000).padStart(4, '0')}`,
  hasAccount: index % 3 !== 2,
}));
