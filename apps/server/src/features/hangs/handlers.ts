export { cancelHang, changeHang, createHang, removeGuest } from './hosting';
export { joinHang, leaveHang, stopWaiting, waitForSpot } from './joining';
export { getHang, listMyHangs } from './reading';
