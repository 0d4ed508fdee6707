export * from '../../core/observable';
