import CheapRuler from 'cheap-ruler'

const MIDDLE_OF_GERMANY = 51

/** In kilometres, and within a tenth across Germany, which does for telling near from far. */
export const roughRuler = new CheapRuler(MIDDLE_OF_GERMANY, 'kilometers')
