import type {matchSetup as english} from 'i18n/en/matchSetup';

export const matchSetup: typeof english = {
  title: 'Nuevo partido',
  start: 'Empezar',
  servesFirst: 'Primer saque: %{name}',
  change: 'Cambiar',
  changeServer: 'Cambiar quién saca primero',
  serveSheet: {
    title: '¿Quién saca primero?',
    team: 'Equipo que empieza',
    A: 'Nuestro primer sacador',
    B: 'Su primer sacador',
  },
  editPlayers: {
    title: 'Editar jugadores',
    hint: 'El resultado no cambia. Cada jugador asume los saques de su puesto.',
  },
};
