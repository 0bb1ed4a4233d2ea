import { HomePage } from './pages/HomePage.jsx';
import './home.css';

export const routes = [{ index: true, Component: HomePage }];
