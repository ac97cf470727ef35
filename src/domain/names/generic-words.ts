// As `foldName` spells them.
const GENERIC = new Set(
  [
    // For a summit
    'mount mt mountain mtn peak summit hill top ben mont monte monti montana pic pico pica pique',
    'piz pizzo cim cima cime punta pointe cerro nevado puig tuc alt alto berg spitze spitz gipfel',
    'volcano volcan vulkan gora vrh vrch hora fjell гора пик',
    // For a trail or a place
    'trail path route weg steig sentier chemin sentiero sendero senda camino cami ruta',
    'hut hutte refuge refugi refugio rifugio pass col coll passo',
    // Between words
    'the of de del dels della delle di du des d la le les l el els los las il der die das',
  ].flatMap((words) => words.split(' ')),
);

/** Whether people add or drop a word without meaning another place. */
export const isGeneric = (foldedWord: string): boolean => GENERIC.has(foldedWord);
