DROP VIEW mistakes;
