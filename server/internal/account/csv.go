package account

import (
	"database/sql"
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"wegbuch/server/api"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// writeCSV writes the column names and the rows of query, holding one row in memory at a time.
func writeCSV(output io.Writer, query *gorm.DB) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	columns, err := rows.ColumnTypes()
	if err != nil {
		return err
	}

	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	cells := lo.Map(columns, func(column *sql.ColumnType, _ int) string { return column.Name() })
	if err := writer.Write(cells); err != nil {
		return err
	}

	values := make([]any, len(columns))
	destinations := lo.Map(values, func(_ any, index int) any { return &values[index] })
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		for index, value := range values {
			cells[index] = formatCell(value, columns[index].DatabaseTypeName())
		}
		if err := writer.Write(cells); err != nil {
			return err
		}
	}
	if err := rows.Err(); err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

func formatCell(value any, databaseType string) string {
	switch value := value.(type) {
	case nil:
		return ""
	case string:
		return escapeFormula(value)
	case []byte:
		return string(value)
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64)
	case time.Time:
		if databaseType == "DATE" {
			return value.Format(time.DateOnly)
		}
		return api.NewInstant(value).String()
	default:
		return fmt.Sprint(value)
	}
}

// escapeFormula prefixes text with an apostrophe if a spreadsheet could evaluate it.
func escapeFormula(text string) string {
	if strings.IndexAny(strings.TrimSpace(text), "=+-@") == 0 {
		return "'" + text
	}
	return text
}
