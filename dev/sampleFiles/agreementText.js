const CLAUSES = [
  [
    'Scope',
    'The Studio will provide design services to the Client: art direction, campaign layouts, packaging and the upkeep of the brand guidelines. Work outside this scope is quoted separately, and starts only after the Client accepts the quote in writing.',
  ],
  [
    'Term and renewal',
    'This agreement runs for the period stated in the order. Either party may propose a renewal up to thirty days before it ends. Without a signed renewal, the agreement ends on its last day and no further fees are due.',
  ],
  [
    'Fees and payment',
    'The Client pays the agreed amount in equal monthly instalments. Invoices are issued on the first working day of each month, and are due within thirty days by bank transfer. Prices exclude taxes, printing and licensed images.',
  ],
  [
    'Deliveries and revisions',
    'Each delivery includes two rounds of revisions. The Client sends its comments within five working days, through one contact person. A delivery with no comments after that time counts as approved.',
  ],
  [
    'Ownership',
    'Once an invoice is paid, the Client owns the final artwork that it covers. Sketches and rejected proposals remain the property of the Studio, which may show published work in its portfolio.',
  ],
  [
    'Confidentiality',
    'Each party keeps the plans, prices and customer data of the other confidential, during this agreement and for two years after it ends. This duty does not cover information that is already public.',
  ],
  [
    'Materials',
    'The Client supplies the texts, logos and product samples that the work needs, and confirms that it has the right to use them. A late supply moves the delivery dates by the same number of days.',
  ],
  [
    'Termination',
    'Either party may end this agreement with sixty days of written notice. The Client pays for the work done up to that date, and the Studio hands over all finished files within ten days.',
  ],
  [
    'Governing law',
    'Spanish law governs this agreement. The parties will first try to settle any dispute by negotiation, and otherwise submit it to the courts of Madrid.',
  ],
];

module.exports = { CLAUSES };
