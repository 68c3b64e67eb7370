// The word lists from which `generateBusiness` composes names.

export const ITEM_STYLES = [
  'Antique',
  'Art déco',
  'Boho',
  'Classic',
  'Coastal',
  'Deluxe',
  'Folding',
  'Grand',
  'Mini',
  'Modern',
  'Rustic',
  'Tall',
  'Vintage',
];

export const ITEM_COLORS = [
  'amber',
  'black',
  'blush',
  'champagne',
  'copper',
  'crème',
  'emerald',
  'gold',
  'ivory',
  'lilac',
  'navy',
  'oak',
  'sage',
  'silver',
  'terracotta',
  'white',
];

export const STORAGE_AREAS = ['Aisle', 'Bay', 'Loft', 'Rack', 'Shelf'];

export const OCCASIONS = [
  'anniversary',
  'baby shower',
  'birthday',
  'bridal shower',
  'engagement',
  'fundraiser',
  'gala',
  'graduation',
  'product launch',
  'quinceañera',
  'reunion',
  'wedding',
];

export const GIVEN_NAMES = [
  'Aisha',
  'Ben',
  'Chloé',
  'Dmitri',
  'Elsa',
  'Farah',
  'Grace',
  'Hana',
  'Ivan',
  'José',
  'Kwame',
  'Lucía',
  'Marcus',
  'Noor',
  'Priya',
  'Zoë',
];

export const FAMILY_NAMES = [
  'Adler',
  'Bell',
  'Chen',
  'Dubois',
  'García',
  'Haddad',
  'Kowalski',
  'Lindqvist',
  'Moreno',
  'Müller',
  'Nair',
  'Nguyễn',
  'O’Brien',
  'Okafor',
  'Rossi',
  'Sato',
  'Silva',
  'Walker',
];

export const VENUES = [
  'City Museum',
  'Elm Barn',
  'Harbor Hotel',
  'Hollis Orchard',
  'Home garden',
  'Lakeside Pavilion',
  'Larkspur Vineyard',
  'Riverside Hall',
  'The Orangery',
  'Willow Park',
];

export const RETURN_NOTES = [
  'Scratched on one side.',
  'Came back wet and bent.',
  'Dropped while the venue was clearing up.',
  'A corner is chipped.',
];
