export { getHome, listAirportHangs, listCrew } from './home';
