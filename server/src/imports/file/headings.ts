import { listed, plainWords } from "./words";

/**
 * The usual headings of each field, the most telling first. Case, accents, spaces, punctuation and
 * a closing remark in brackets do not count. `other` are columns that are known to be of no use.
 */
const HEADINGS = {
  code: `QR code, QR, barcode, barcode number, barcode value, ticket barcode, ticket QR code,
    QR code URL, QR code data, secret, ticket secret, public ID, ticket code, code-barres,
    code-barre, code QR, code du billet, Geheimnis, Ticket-Geheimnis, Ticket-Secret, Strichcode,
    código de barras, código QR, secreto, codice a barre, segreto, streepjescode, geheim, code,
    código, codice`,
  name: `attendee name, guest name, full name, ticket holder, ticket holder name, participant name,
    Teilnehmername, Name des Teilnehmers, Name Teilnehmer, Name der teilnehmenden Person,
    nom du participant, nom complet, nombre completo, nombre del asistente, nome completo,
    naam van aanwezige, name, names, naam, attendee, guest, guests, participant, artist,
    Teilnehmer, Gast, invité, guest list, Gästeliste`,
  firstName: `attendee first name, guest first name, first name, given name, forename, Vorname,
    prénom, nombre, nome, voornaam`,
  lastName: `attendee last name, attendee surname, guest last name, last name, surname,
    family name, Nachname, Familienname, nom de famille, nom, apellidos, apellido, cognome,
    sobrenome, achternaam`,
  buyerName: "buyer name, customer name, purchaser name, buyer, customer",
  buyerFirstName: "buyer first name, customer first name, purchaser first name",
  buyerLastName: "buyer last name, customer last name, purchaser last name",
  email: `attendee email, guest email, email, email address, mail, E-Mail-Adresse, adresse e-mail,
    courriel, correo electrónico, correo, e-mailadres, buyer email, customer email`,
  phone: `attendee phone, guest phone, phone, phone number, mobile, mobile phone, mobile number,
    cell phone, telephone, tel, Telefon, Telefonnummer, Handy, numéro de téléphone, portable,
    teléfono, telefoonnummer`,
  type: `ticket type, ticket name, ticket type name, product name, product, item type, nom du tarif,
    tarif, type de billet, produit, Produkt, Ticketart, Tickettyp, Ticketkategorie, producto,
    tipo de entrada, prodotto, ticket tier, ticket category, ticket, type`,
  price: `ticket price, price, price paid, unit price, prix client, prix TTC, prix, Preis, precio,
    prezzo, preço, prijs`,
  total: "amount paid, total paid, amount, paid, Betrag, montant, importe",
  currency: "currency, Währung, devise, moneda, valuta",
  order: `order ID, order code, order number, order #, order no, order, order reference,
    numéro commande, numéro de commande, code de commande, commande, Bestellnummer, Bestellcode,
    código de pedido, pedido, codice ordine, bestelcode`,
  quantity: "ticket quantity, quantity, qty, tickets, party size, Anzahl, quantité, cantidad",
  plusOnes: `plus ones, plus one, plus, +1, +1s, +, guests, additional guests, extra guests,
    Begleitung, Begleitpersonen, accompagnants, acompañantes`,
  /** So is any heading with a word for "status" in it. */
  status: `RSVP, attending, going, valid, active, confirmed, approved, paid, bezahlt, payé, pagado,
    pagato, betaald`,
  /** Anything but a blank or a no in these casts doubt on the row. */
  objection: `refunded, refund date, refunded at, cancelled, canceled, cancelled at, blocked, void,
    date remboursement, remboursé, annulé, bloqué, erstattet, storniert, gesperrt, blockiert`,
  other: `ID, API ID, user ID, member ID, URL of member profile, attendee #, event ID, short ID,
    voucher code, coupon code, promo code, seat ID, ZIP code, postal code, marital status`,
};

export type Field = keyof typeof HEADINGS;

export const UNIT = /\(([^()]*)\)\s*$/;
const STATUS_WORD = /status|statut|\b(?:estado|stato|etat)\b/;
const LONGEST_HEADING = 200;

const keyOf = (heading: string): string =>
  plainWords(heading.replace(UNIT, "")).replaceAll(" ", "");

const MEANINGS = new Map<string, { field: Field; rank: number }[]>();
for (const [field, headings] of Object.entries(HEADINGS) as [Field, string][]) {
  for (const [rank, key] of listed(headings).map(keyOf).entries()) {
    MEANINGS.set(key, [...(MEANINGS.get(key) ?? []), { field, rank }]);
  }
}

/** What a heading may stand for. Of a field's columns, the one of the lowest rank leads. */
export function meaningsOf(heading: string): { field: Field; rank: number }[] {
  if (heading.length > LONGEST_HEADING) return [];
  const known = MEANINGS.get(keyOf(heading));
  return known ?? (STATUS_WORD.test(plainWords(heading)) ? [{ field: "status", rank: 0 }] : []);
}
