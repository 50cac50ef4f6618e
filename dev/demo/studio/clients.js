const { randomUUID } = require('node:crypto');

const { findId } = require('./findId');

// Name, company, email, phone.
const CLIENTS = [
  ['Lumen SA', 'Lumen Iluminación', 'hola@lumen.example', '+34910000123'],
  ['Café Olmo', 'Olmo Hostelería', 'hola@cafeolmo.example', '+34910000124'],
  ['Álamo Viajes', null, 'reservas@alamo.example', '+34910000125'],
  ['Atelier Nube', null, 'hola@nube.example', null],
  ['Bodegas Peñalba', 'Peñalba e Hijos', 'tienda@penalba.example', '+34910000126'],
  ['Clínica Sur', 'Sur Salud SL', 'recepcion@clinicasur.example', '+34910000127'],
  ['Cerámica Duero', null, 'taller@duero.example', '+34910000128'],
  ['Editorial Faro', 'Faro, SL', 'prensa@faro.example', '+34910000129'],
  ['Fundación Ribera', null, 'cultura@ribera.example', '+34910000130'],
  ['Harbor & Pine', 'Harbor & Pine LLC', 'hello@harborpine.example', '+12025550143'],
  ['Hotel Mirasierra', 'Mirasierra Hoteles', 'eventos@mirasierra.example', '+34910000131'],
  ['Inés Carvalho', 'Carvalho Arquitectura', 'ines@carvalho.example', '+34600000132'],
  ['Librería Páramo', null, 'libros@paramo.example', '+34910000133'],
  ['Mercado Verde', 'Verde Cooperativa', 'socios@mercadoverde.example', null],
  ['Northwind Cycles', 'Northwind Cycles Ltd', 'studio@northwind.example', '+442079460134'],
  ['Óscar Muñoz', 'Muñoz Fotografía', 'oscar@munoz.example', '+34600000135'],
  ['Panadería La Espiga', null, null, '+34910000136'],
  ['Teatro del Río', 'Compañía del Río', 'taquilla@teatrorio.example', '+34910000137'],
  ['Vivero Encina', null, 'plantas@encina.example', '+34910000138'],
  ['Yoga Brisa', null, 'clases@brisa.example', '+34600000139'],
];

const NOTES_BY_CLIENT = {
  'Lumen SA':
    'Marta approves the design work; invoices go to José.\nEvery invoice needs their order number.',
  'Café Olmo': 'Opening a second café in Chamberí. Call before noon, never during lunch service.',
  'Álamo Viajes': 'Two catalogues a year, billed in US dollars through their Miami office.',
  'Atelier Nube': 'Met at the design market. Interested in packaging for a candle range.',
  'Bodegas Peñalba': 'Labels need approval from the wine council, which takes about two weeks.',
  'Clínica Sur': 'Wants online booking included if they renew the maintenance contract.',
  'Harbor & Pine': 'Six hours behind us. Afternoon calls only.',
};

// Client, name, role, phone, email.
const CONTACTS = [
  ['Lumen SA', 'Marta Gil', 'Marketing lead', '+34600000101', 'marta@lumen.example'],
  ['Lumen SA', 'José Peña', 'Accounts', null, 'jose@lumen.example'],
  ['Café Olmo', 'Pablo Olmo', 'Owner', '+34600000102', 'pablo@cafeolmo.example'],
  ['Café Olmo', 'Irene Salas', 'Manager', '+34600000103', null],
  ['Álamo Viajes', 'Carmen Ortega', 'Director', '+34600000104', 'carmen@alamo.example'],
  ['Álamo Viajes', 'Diego Ferrer', 'Product manager', '+34600000105', 'diego@alamo.example'],
  ['Atelier Nube', 'Clara Soto', 'Founder', '+34600000106', null],
  ['Bodegas Peñalba', 'Andrés Peñalba', 'Winemaker', '+34600000107', 'andres@penalba.example'],
  ['Clínica Sur', 'Elena Navarro', 'Practice manager', '+34600000108', 'elena@clinicasur.example'],
  ['Editorial Faro', 'Tomás Ibáñez', 'Editor', '+34600000109', 'tomas@faro.example'],
  ['Fundación Ribera', 'Nuria Campos', 'Curator', null, 'nuria@ribera.example'],
  ['Harbor & Pine', 'Emily Carter', 'Brand manager', '+12025550144', 'emily@harborpine.example'],
  ['Hotel Mirasierra', 'Raúl Méndez', 'Events', '+34600000110', 'raul@mirasierra.example'],
  ['Librería Páramo', 'Lucía Páramo', 'Owner', '+34600000111', null],
  ['Northwind Cycles', 'Tom Ellis', 'Co-founder', '+447700900112', 'tom@northwind.example'],
  ['Teatro del Río', 'Beatriz León', 'Producer', '+34600000113', 'beatriz@teatrorio.example'],
];

function buildClients() {
  return CLIENTS.map(([name, company, email, phone]) => ({
    id: randomUUID(),
    name,
    company,
    email,
    phone,
    notes: NOTES_BY_CLIENT[name] ?? null,
  }));
}

function buildContacts({ clients }) {
  return CONTACTS.map(([clientName, name, role, phone, email]) => ({
    id: randomUUID(),
    clientId: findId(clients, clientName),
    name,
    phone,
    email,
    role,
  }));
}

module.exports = { buildClients, buildContacts };
