export {
    millisecondsInDay as DAY_MS,
    millisecondsInHour as HOUR_MS,
    millisecondsInMinute as MINUTE_MS,
    millisecondsInSecond as SECOND_MS,
} from 'date-fns/constants'
