import type {Article} from '../../typings/article';
import {lensArticles} from './lenses';
import {lightArticles} from './light';
import {timeArticles} from './time';

export const ARTICLES: Article[] = [
  ...lensArticles,
  ...lightArticles,
  ...timeArticles,
];
