export * from './useForm';
